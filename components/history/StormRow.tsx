import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import {Column, Icon, Row, TouchTarget} from 'components/core';
import {BodyText, SecondaryText} from 'components/text';
import {composeStormTitle, describeStormEvent, describeStormPeak} from 'content/history';
import type {TimelineEntry} from 'domain/history/storms';
import {computeGLevel} from 'domain/kp';
import {useOpenUrl} from 'hooks/useOpenUrl';
import {STORM_LEVEL_COLORS} from 'theme/colors';

interface StormRowProps {
  entry: TimelineEntry;
}

export function StormRow({entry}: StormRowProps): ReactNode {
  const openUrl = useOpenUrl();
  const {peakKp, event} = entry;
  const gLevel = peakKp === null ? 0 : computeGLevel(peakKp);
  const linkUrl = event?.linkUrl;

  function handlePress(): void {
    if (linkUrl) {
      openUrl(linkUrl);
    }
  }

  const content = (
    <Column paddingVertical={11}>
      <Row gap={10}>
        <Column flex={1}>
          <BodyText weight="bold">{composeStormTitle(peakKp)}</BodyText>
          <SecondaryText>{describeStormPeak(entry)}</SecondaryText>
        </Column>
        {linkUrl ? <Icon name="open-outline" color="text.muted" /> : null}
        {gLevel > 0 && <Badge label={`G${gLevel}`} color={STORM_LEVEL_COLORS[gLevel]} />}
      </Row>
      {event && <SecondaryText>{describeStormEvent(event)}</SecondaryText>}
    </Column>
  );
  if (!linkUrl) {
    return content;
  }
  return (
    <TouchTarget role="link" accessibilityHint="Opens NASA’s report" onPress={handlePress}>
      {content}
    </TouchTarget>
  );
}
