import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import type {GoLiveConsent} from '../../../lib/Services/stream/streamControl';
import {useServices} from '../../App/servicesContext';
import GoLivePrompt, {type PromptedQuestion} from './GoLivePrompt';

/** Runs Go Live and settles its questions. The caller renders `promptElement`. */
export function useGoLive(destinationId?: string): {goLive(): void; promptElement: ReactNode} {
  const {navigate} = useNavigation();
  const {streamControl, keyCapture} = useServices();
  const [prompt, setPrompt] = useState<{question: PromptedQuestion; consents: GoLiveConsent[]}>();

  const startStream = async (consents: GoLiveConsent[]) => {
    // A following question arrives before this timer and reuses the open sheet, since iOS cannot
    // present two modals in a row.
    const closeTimer = setTimeout(() => setPrompt(undefined), 0);
    const question = await streamControl.startStream(consents, destinationId);
    if (!question) {
      return;
    }
    switch (question.type) {
      case 'chooseDestination':
        return navigate('Destinations');
      case 'captureKey':
        return keyCapture.startCapture(question.destination);
      case 'signIn':
        return navigate('ConnectPlatform', {platform: 'youtube'});
      case 'createBroadcast':
        return navigate('NewBroadcast', {accountId: question.accountId});
      default:
        clearTimeout(closeTimer);
        setPrompt({question, consents: [...consents, question.type]});
    }
  };

  return {
    goLive: () => startStream([]),
    promptElement: prompt && (
      <GoLivePrompt
        question={prompt.question}
        onConsent={() => startStream(prompt.consents)}
        onClose={() => setPrompt(undefined)}
      />
    ),
  };
}
