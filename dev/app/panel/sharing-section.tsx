import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './panel-controls';
import {
  browserSharing,
  downloadAttachment,
  getDownloadName,
  isPdf,
  printAttachment,
} from '../browser/browser-sharing';
import type { Attachment, SharingConditions } from '../fakes/fake-sharing';

const CONDITIONS: { name: keyof SharingConditions; label: string }[] = [
  { name: 'lacksMailAccount', label: 'No mail account' },
  { name: 'failsToCompose', label: 'Composer fails' },
  { name: 'failsToShare', label: 'Share sheet fails' },
  { name: 'failsToPrint', label: 'PDF fails' },
];

function AttachmentButtons({ attachment }: { attachment: Attachment }): ReactNode {
  return (
    <>
      {isPdf(attachment) && (
        <PanelButton
          label={`Print ${attachment.fileName}`}
          onPress={() => printAttachment(attachment)}
        />
      )}
      <PanelButton
        label={`Download ${getDownloadName(attachment)}`}
        onPress={() => downloadAttachment(attachment)}
      />
    </>
  );
}

/** Stands for the open mail composer or share sheet. */
export function OutboxSection(): ReactNode {
  const { mail, sharedFile } = useStore(browserSharing.outbox);
  const attachments = mail?.attachments ?? (sharedFile && [sharedFile]);
  if (attachments === null) {
    return null;
  }
  return (
    <>
      <PanelSection
        title={mail ? 'Mail composer' : 'Share sheet'}
        status={mail ? `To: (empty)\nSubject: ${mail.subject}` : undefined}
      >
        {attachments.map((attachment) => (
          <AttachmentButtons key={attachment.uri} attachment={attachment} />
        ))}
        <PanelButton
          label="Close"
          onPress={() => browserSharing.outbox.setState({ mail: null, sharedFile: null })}
        />
      </PanelSection>
      {mail && <PanelSection title="Mail text" status={mail.body} />}
    </>
  );
}

/** A phone keeps its real composer and share sheet. */
export function SharingSection(): ReactNode {
  const conditions = useStore(browserSharing.conditions);
  return (
    Platform.OS === 'web' && (
      <PanelSection title="Sharing">
        {CONDITIONS.map(({ name, label }) => (
          <PanelButton
            key={name}
            label={label}
            isOn={conditions[name]}
            onPress={() => browserSharing.conditions.setState({ [name]: !conditions[name] })}
          />
        ))}
      </PanelSection>
    )
  );
}
