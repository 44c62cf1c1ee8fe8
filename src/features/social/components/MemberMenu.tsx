import type { ReactElement } from 'react';
import type { MemberProfile } from '../../../core/api/generated/types';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { IconButton } from '../../../ui/components/IconButton';
import { Column } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { Sheet, useSheet, type SheetController } from '../../../ui/components/Sheet';
import { formatUsername } from '../../../ui/format/text';
import { useBlockMember } from '../useBlocks';
import { ReportSheet } from './ReportSheet';

/** The header button of another member's profile, with its report and block sheets. */
export function MemberMenu({ profile }: { profile: MemberProfile }): ReactElement {
  const menuSheet = useSheet();
  const reportSheet = useSheet();
  const blockSheet = useSheet();
  const block = useBlockMember(blockSheet.closeSheet);
  const username = formatUsername(profile.username);

  async function switchToSheet(sheet: SheetController): Promise<void> {
    await menuSheet.closeSheet();
    sheet.openSheet();
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="Report or block" onPress={menuSheet.openSheet} />
      <Sheet controller={menuSheet} title={username}>
        <Column>
          <ListRow
            icon="flag-outline"
            title="Report"
            detail="Tell our support team about a problem"
            onPress={() => switchToSheet(reportSheet)}
          />
          {!profile.isBlocked && (
            <ListRow
              icon="account-cancel-outline"
              title="Block"
              detail="Stop offers and follows between you"
              isDestructive
              onPress={() => switchToSheet(blockSheet)}
            />
          )}
        </Column>
      </Sheet>
      <ReportSheet controller={reportSheet} member={profile} />
      <ConfirmSheet
        controller={blockSheet}
        title={`Block ${username}?`}
        message="You’ll stop following each other, pending offers between you will expire, and neither of you can send a new one. Secured trades carry on."
        confirmLabel="Block collector"
        isDestructive
        mutation={block}
        onConfirm={() => block.mutate(profile.id)}
      />
    </>
  );
}
