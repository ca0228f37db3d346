import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import type { CallRequester } from './use-request-call';
import { useIsOnline } from '../../services/use-is-online';
import { Button } from '../../ui/controls/button';
import type { PressHandler } from '../../ui/controls/touchable';
import { Notice } from '../../ui/feedback/notice';

interface StartCallButtonProps {
  label?: string;
  requester: CallRequester;
  onPress: PressHandler;
}

/** Disabled while offline, which the screen's `HelplineNotice` explains. */
export function StartCallButton({
  label = 'Start video call',
  requester: { errorMessage, isRequesting },
  onPress,
}: StartCallButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={label}
        icon={Video}
        isLoading={isRequesting}
        isDisabled={!isOnline}
        onPress={onPress}
      />
    </>
  );
}
