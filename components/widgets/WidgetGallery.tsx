import type {ReactNode} from 'react';

import {Skeleton} from 'components/content/Skeleton';
import {Column, Icon, Row, TouchTarget} from 'components/core';
import {BodyText, SecondaryText} from 'components/text';
import {WidgetPreview} from 'components/widgets/WidgetPreview';
import {useHasLargeText} from 'hooks/useHasLargeText';
import {useIsPro} from 'hooks/useIsPro';
import {usePinWidget} from 'hooks/widgets/usePinWidget';
import {useWidgetPreviews} from 'hooks/widgets/useWidgetPreviews';
import {WIDGET_CATALOG, type WidgetKind} from 'widgets/catalog';
import type {WidgetFrame} from 'widgets/payload';
import {WIDGET_HEIGHT, WIDGET_WIDTHS, type WidgetSize} from 'widgets/primitives';

interface WidgetGalleryProps {
  size: WidgetSize;
  /** While true, a widget without data is a skeleton. */
  isLoading: boolean;
}

interface GalleryItemProps {
  kind: WidgetKind;
  frame: WidgetFrame;
  isLoading: boolean;
}

function GalleryItem({kind, frame, isLoading}: GalleryItemProps): ReactNode {
  const {name, description} = WIDGET_CATALOG[kind];
  const isPro = useIsPro();
  const pinWidget = usePinWidget();
  const hasLargeText = useHasLargeText();
  const isSmall = frame.size === 'small';

  function handleAddPress(): void {
    void pinWidget?.(kind);
  }

  return (
    <Column gap={8} style={{width: isSmall && !hasLargeText ? '48%' : '100%'}}>
      <Column style={isSmall && hasLargeText && {width: WIDGET_WIDTHS.small}}>
        {isLoading ? <Skeleton height={WIDGET_HEIGHT} /> : <WidgetPreview frame={frame} />}
      </Column>
      <Row paddingHorizontal={4} wrap style={{columnGap: 8}}>
        <Column style={isSmall ? {width: '100%'} : {flex: 1}}>
          <BodyText weight="bold" role="heading">
            {name}
          </BodyText>
          <SecondaryText>{description}</SecondaryText>
        </Column>
        {isPro && pinWidget !== null && (
          <TouchTarget aria-label={`Add ${name} to the home screen`} onPress={handleAddPress}>
            <Row gap={4}>
              <Icon name="add-circle" color="accent" />
              <SecondaryText color="accent" weight="bold" isCompact>
                Add
              </SecondaryText>
            </Row>
          </TouchTarget>
        )}
      </Row>
    </Column>
  );
}

export function WidgetGallery({size, isLoading}: WidgetGalleryProps): ReactNode {
  const previews = useWidgetPreviews(size);
  return (
    <Row wrap align="flex-start" justify="space-between" paddingVertical={4} style={{rowGap: 20}}>
      {previews.map(({kind, frame}) => (
        <GalleryItem key={kind} kind={kind} frame={frame} isLoading={isLoading && frame.state === 'noData'} />
      ))}
    </Row>
  );
}
