import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './panel-controls';
import { backButton } from '../call/back-button';
import { callConditions } from '../call/call-conditions';

export function CallSection(): ReactNode {
  const { isMicrophoneDenied, isCameraDenied, usesFakeClient } = useStore(callConditions);
  return (
    <PanelSection
      title="Calls"
      status={usesFakeClient ? 'The next call sends no media. Use the fake on both sides.' : ''}
    >
      <PanelButton
        label="Deny microphone"
        isOn={isMicrophoneDenied}
        onPress={() => callConditions.setState({ isMicrophoneDenied: !isMicrophoneDenied })}
      />
      <PanelButton
        label="Deny camera"
        isOn={isCameraDenied}
        onPress={() => callConditions.setState({ isCameraDenied: !isCameraDenied })}
      />
      <PanelButton
        label="Fake CallClient"
        isOn={usesFakeClient}
        onPress={() => callConditions.setState({ usesFakeClient: !usesFakeClient })}
      />
      <PanelButton label="Android back" onPress={backButton.pressButton} />
    </PanelSection>
  );
}
