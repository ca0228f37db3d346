import type { Call } from '@baby-tracker/domain';
import MicOff from 'lucide-react-native/icons/mic-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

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
  onHangUp: () => void;
}

/** Holds the camera and microphone for as long as it is mounted. */
export function ActiveCall({ call, onRejoin, onHangUp }: ActiveCallProps): ReactNode {
  const { openSystemSettings } = useServices();
  const connection = useCallConnection(call);
  useConnectionReport(call, connection.isConnected);

  if (connection.isReplaced) {
    return (
      <CallStatusScreen
        icon={Smartphone}
        title="The call moved to your other phone"
        message="This phone’s camera and microphone are off."
      >
        <Button label="Continue here" onPress={onRejoin} />
        <Button label="Hang up" variant="tinted" tone="danger" onPress={onHangUp} />
      </CallStatusScreen>
    );
  }
  if (connection.access?.hasMicrophone === false) {
    return (
      <CallStatusScreen
        icon={MicOff}
        title="We can’t use your microphone"
        message="Allow the microphone in Settings, so that you can be heard."
      >
        <Button label="Open Settings" onPress={openSystemSettings} />
        <Row wraps>
          <Button grows label="Try again" variant="tinted" onPress={onRejoin} />
          <Button grows label="Hang up" variant="tinted" tone="danger" onPress={onHangUp} />
        </Row>
      </CallStatusScreen>
    );
  }
  return <CallView call={call} connection={connection} onHangUp={onHangUp} />;
}
