import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {RoundButton} from 'components/content/RoundButton';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {VerdictBadge} from 'components/content/VerdictBadge';
import {Column, Row} from 'components/core';
import {DeleteShotSheet} from 'components/shots/DeleteShotSheet';
import {EditShotSheet} from 'components/shots/EditShotSheet';
import {GalleryNotice} from 'components/shots/GalleryNotice';
import {ShotPhoto} from 'components/shots/ShotPhoto';
import {ShotSettingsCard} from 'components/shots/ShotSettingsCard';
import {BodyText, HeadingText, SecondaryText} from 'components/text';
import {getShotTitle} from 'content/camera/shots';
import {listUnexportedFiles, type Shot} from 'domain/shot';
import {useDisclosure} from 'hooks/useDisclosure';
import {useFormatter} from 'hooks/useFormatter';
import {GAP} from 'theme/layout';

interface ShotDetailsProps {
  shot: Shot;
  onDeleted: () => void;
}

export function ShotDetails({shot, onDeleted}: ShotDetailsProps): ReactNode {
  const {formatDate, formatTime} = useFormatter();
  const [isEditing, openEditor, closeEditor] = useDisclosure();
  const [isDeleting, openDeletion, closeDeletion] = useDisclosure();
  const actions = (
    <Row style={{marginRight: -10}}>
      <RoundButton icon="create-outline" label="Edit name and notes" onPress={openEditor} />
      <RoundButton icon="trash-outline" label="Delete" onPress={openDeletion} />
    </Row>
  );
  return (
    <Screen title="Shot" headerAccessory={actions}>
      <ScrollContent>
        <ShotPhoto shot={shot} />
        <Row gap={GAP}>
          <Column flex={1}>
            <HeadingText role="heading">{getShotTitle(shot)}</HeadingText>
            <SecondaryText>{`${formatDate(shot.takenAt, 'EEE d MMM yyyy')}, ${formatTime(shot.takenAt)}`}</SecondaryText>
          </Column>
          {shot.verdict !== null && <VerdictBadge verdict={shot.verdict} />}
        </Row>
        {listUnexportedFiles(shot).length > 0 && <GalleryNotice shot={shot} />}
        <ShotSettingsCard shot={shot} />
        {shot.note !== '' && (
          <Card title="Notes" gap={4}>
            <BodyText color="text.muted" selectable>
              {shot.note}
            </BodyText>
          </Card>
        )}
      </ScrollContent>
      {isEditing && <EditShotSheet shot={shot} onClose={closeEditor} />}
      {isDeleting && <DeleteShotSheet shot={shot} onDeleted={onDeleted} onClose={closeDeletion} />}
    </Screen>
  );
}
