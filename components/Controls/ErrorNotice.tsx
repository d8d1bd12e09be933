import {useTranslation} from 'react-i18next';
import type {ErrorCode} from '../../types/errors';
import Notice, {type NoticeAction} from './Notice';

interface ErrorNoticeProps {
  /** `null` renders nothing. */
  errorCode: ErrorCode | null;
  title?: string;
  actions?: NoticeAction[];
  onDismiss?(): void;
}

const ErrorNotice = ({errorCode, ...props}: ErrorNoticeProps) => {
  const {t} = useTranslation();
  return errorCode && <Notice tone="error" message={t(`errors.${errorCode}`)} {...props} />;
};

export default ErrorNotice;
