import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Sheet} from 'components/content/Sheet';
import {Icon, Row, TouchTarget} from 'components/core';
import {BodyText, CaptionText} from 'components/text';
import type {Explanation} from 'content/explanation';
import {useDisclosure} from 'hooks/useDisclosure';

interface ExplanationButtonProps {
  explanation: Explanation;
  /** Shown before a small icon, for example the age of a value. Without it, the icon is large. */
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens a sheet that explains a measurement. */
export function ExplanationButton({explanation, caption, style}: ExplanationButtonProps): ReactNode {
  const [isSheetOpen, openSheet, closeSheet] = useDisclosure();
  return (
    <>
      <TouchTarget
        aria-label={`Explain: ${explanation.title}`}
        accessibilityHint={caption}
        onPress={openSheet}
        style={style}>
        <Row gap={4} justify="flex-end">
          {caption !== undefined && <CaptionText isCompact>{caption}</CaptionText>}
          <Icon name="information-circle-outline" size={caption === undefined ? 24 : 15} color="text.muted" />
        </Row>
      </TouchTarget>
      {isSheetOpen && (
        <Sheet title={explanation.title} onClose={closeSheet}>
          {explanation.paragraphs.map(paragraph => (
            <BodyText key={paragraph} color="text.muted">
              {paragraph}
            </BodyText>
          ))}
        </Sheet>
      )}
    </>
  );
}
