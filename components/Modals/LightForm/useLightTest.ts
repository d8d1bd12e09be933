import {useEffect, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {waitForPromise} from '../../../lib/Helpers/timing';
import type {LightSettings} from '../../../lib/Services/lights/lightFormSchema';
import type {LightFormValues} from '../../../lib/Services/lights/lightFormValues';
import type {LightDraft} from '../../../lib/Services/lights/lights';
import type {CallResult} from '../../../types/lights';
import {useServices} from '../../App/servicesContext';
import {useAsyncAction} from '../../Controls/useAsyncAction';

type TestProgress = CallResult | {status: 'calling'} | null;

/** An edit discards the result, since it described other values. */
export function useLightTest(
  form: UseFormReturn<LightFormValues, unknown, LightSettings>,
  draft: LightDraft,
): {progress: TestProgress; testLight(): void} {
  const {lights} = useServices();
  const {runAction, cancelAction} = useAsyncAction();
  const [progress, setProgress] = useState<TestProgress>(null);

  useEffect(
    () =>
      form.watch(() => {
        cancelAction();
        setProgress(null);
      }).unsubscribe,
    [cancelAction, form],
  );

  const testLight = form.handleSubmit(settings =>
    runAction(async signal => {
      setProgress({status: 'calling'});
      setProgress(await waitForPromise(lights.testLight(draft, settings), signal));
    }),
  );
  return {progress, testLight: () => testLight()};
}
