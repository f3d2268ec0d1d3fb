import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Column, Row} from 'components/core';
import {CaptionText, SecondaryText} from 'components/text';
import type {Readout} from 'content/readout';
import {PALETTE} from 'theme/colors';

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'none'},
  cursor: {position: 'absolute', top: 0, width: 1},
  labelRow: {position: 'absolute', left: 0, right: 0, bottom: '100%'},
  label: {flexShrink: 1, borderWidth: 1, borderColor: PALETTE.divider},
});

interface ReadoutTooltipProps {
  readout: Readout;
  x: number;
  /** The width of the chart. */
  width: number;
  cursorHeight: number;
}

/** A cursor line at `x`, and the readout above the chart, where the finger does not cover it. */
export function ReadoutTooltip({readout, x, width, cursorHeight}: ReadoutTooltipProps): ReactNode {
  return (
    <Column aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Column background="text" style={[styles.cursor, {left: x - 0.5, height: cursorHeight}]} />
      {/* The spacers share the free width in proportion to `x`, which keeps the label inside the chart. */}
      <Row background="surface" style={styles.labelRow}>
        <Column flex={x} />
        <Column background="surface.raised" radius={10} paddingHorizontal={10} paddingVertical={4} style={styles.label}>
          <CaptionText isCompact>{readout.label}</CaptionText>
          <SecondaryText color="text" weight="bold" isCompact>
            {readout.value}
          </SecondaryText>
        </Column>
        <Column flex={width - x} />
      </Row>
    </Column>
  );
}
