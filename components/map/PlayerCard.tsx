import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useMemo} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import {Card} from 'components/content/Card';
import {TextButton} from 'components/content/TextButton';
import {VerdictBadge} from 'components/content/VerdictBadge';
import {Column, Icon, Row, TouchTarget} from 'components/core';
import {MapLegend} from 'components/map/MapLegend';
import {Scrubber} from 'components/map/Scrubber';
import {HeadingText, SecondaryText} from 'components/text';
import {describeFrame} from 'content/map';
import type {OvalFrame} from 'domain/map/frames';
import type {OvalPlayer} from 'hooks/map/useOvalPlayer';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import type {RootNavigation} from 'routes';
import {PALETTE} from 'theme/colors';
import {MIN_TOUCH_SIZE} from 'theme/layout';

interface PlayerCardProps {
  player: OvalPlayer;
  frame: OvalFrame;
  isStale: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

interface LockPromptProps {
  onUnlock: () => void;
}

function PlayButton({player}: Pick<PlayerCardProps, 'player'>): ReactNode {
  return (
    <TouchTarget
      aria-label={player.isPlaying ? 'Pause' : 'Play'}
      onPress={player.togglePlayback}
      style={{
        alignItems: 'center',
        // The play triangle looks centered only when it is shifted right.
        paddingLeft: player.isPlaying ? 0 : 3,
        borderRadius: MIN_TOUCH_SIZE / 2,
        backgroundColor: PALETTE.accent,
      }}>
      <Icon name={player.isPlaying ? 'pause' : 'play'} size={22} color="background" />
    </TouchTarget>
  );
}

function LockPrompt({onUnlock}: LockPromptProps): ReactNode {
  return (
    <Row gap={8} aria-live="polite">
      <Icon name="lock-closed" size={16} color="pro" />
      <Column flex={1}>
        <SecondaryText color="text" isCompact>
          See 72 hours ahead with Pro
        </SecondaryText>
      </Column>
      <TextButton label="Unlock" onPress={onUnlock} />
    </Row>
  );
}

/** The frame's time, source and local verdict, above the playback controls and the legend. */
export function PlayerCard({player, frame, isStale, onLayout}: PlayerCardProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const {location, conditions} = useConditions();
  const formatter = useFormatter(location.timeZone);
  const text = useMemo(() => describeFrame(frame, conditions.time, formatter), [frame, conditions.time, formatter]);

  function handleUnlock(): void {
    navigation.navigate('paywall');
  }

  return (
    <Card
      testID="oval-player"
      gap={0}
      onLayout={onLayout}
      style={{paddingTop: 14, paddingBottom: 2, borderWidth: 1, borderColor: PALETTE.divider}}>
      <Row justify="space-between" gap={8}>
        <Row align="baseline" flex={1} wrap style={{columnGap: 8}}>
          <HeadingText role="heading" color={isStale ? 'text.stale' : 'text'} isCompact>
            {text.title}
          </HeadingText>
          {text.detail !== '' && <SecondaryText isCompact>{text.detail}</SecondaryText>}
        </Row>
        <VerdictBadge verdict={frame.visibility.verdict} label={text.verdict} isStale={isStale} />
      </Row>
      <SecondaryText isCompact>{text.source}</SecondaryText>
      <Row align="flex-start" gap={4} style={{marginTop: 10}}>
        <PlayButton player={player} />
        <Scrubber player={player} valueText={`${text.title}, ${text.verdict}`} onUnlock={handleUnlock} />
      </Row>
      {player.isAtLock ? <LockPrompt onUnlock={handleUnlock} /> : <MapLegend isStale={isStale} />}
    </Card>
  );
}
