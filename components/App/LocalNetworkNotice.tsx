import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import Notice from '../Controls/Notice';
import PermissionNotice from './PermissionNotice';
import {useServices} from './servicesContext';

const LocalNetworkNotice = () => {
  const {t} = useTranslation();
  const problem = useStore(useServices().localNetworkProblem);
  if (!problem) {
    return null;
  }
  const texts = {
    title: t(`localNetwork.${problem}.title`),
    message: t(`localNetwork.${problem}.message`),
  };
  return problem === 'permissionDenied' ? (
    <PermissionNotice {...texts} />
  ) : (
    <Notice tone="warning" {...texts} />
  );
};

export default LocalNetworkNotice;
