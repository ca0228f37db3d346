import type { Call } from '@baby-tracker/domain';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { CallStatusScreen } from './call-status-screen';
import { CallView } from './call-view';
import { useConnectionReport } from './use-call';
import { useCallConnection } from './use-call-connection';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/button';
import { Row } from '../../ui/layout/stacks';

interface ActiveCallProps {
  call: Call;
  onRejoin: () => void;
  /** The account has joined on another phone. */
  onReplaced: () => void;
  onHangUp: () => void;
}

/** Holds the camera and microphone for as long as it is mounted. */
export function ActiveCall({ call, onRejoin, onReplaced, onHangUp }: ActiveCallProps): ReactNode {
  const { openSystemSettings } = useServices();
  const connection = useCallConnection(call);
  useConnectionReport(call, connection.isConnected);

  const reportReplacement = useEffectEvent(onReplaced);
  useEffect(() => {
    if (connection.isReplaced) {
      reportReplacement();
    }
  }, [connection.isReplaced]);

  if (connection.access?.hasMicrophone === false) {
    return (
      <CallStatusScreen
        icon={MicOff}
        title="We can’t use your microphone"
        message="Allow the microphone in your phone’s settings, so that you can be heard."
      >
        <Button label="Open settings" onPress={openSystemSettings} />
        <Row wraps>
          <Button grows label="Try again" variant="tinted" onPress={onRejoin} />
          <Button grows label="Hang up" variant="tinted" tone="danger" onPress={onHangUp} />
        </Row>
      </CallStatusScreen>
    );
  }
  return <CallView call={call} connection={connection} onHangUp={onHangUp} />;
}
