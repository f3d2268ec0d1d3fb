import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ActionButton} from 'components/content/ActionButton';
import {Badge} from 'components/content/Badge';
import {Sheet} from 'components/content/Sheet';
import {Column, Icon, Row} from 'components/core';
import {RadioOption} from 'components/form/RadioOption';
import {CaptionText} from 'components/text';
import {capitalizeText} from 'content/format';
import {DEV_OPTIONS, type DevOptionName} from 'dev/devOptions';
import type {FakeServices} from 'dev/fakeServices';
import {RunCheckButton} from 'dev/menu/RunCheckButton';
import {useDisclosure} from 'hooks/useDisclosure';
import {applyAlpha, PALETTE} from 'theme/colors';

interface DevMenuProps {
  services: FakeServices;
  onChange: (changes: Record<string, string>) => unknown;
  onReset: () => unknown;
}

/** Turns `polarSummer` into "Polar summer". */
function formatIdentifier(identifier: string): string {
  return capitalizeText(identifier.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`));
}

/** The marker that identifies sample data, and the menu that it opens. */
export function DevMenu({services, onChange, onReset}: DevMenuProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isMenuOpen, openMenu, closeMenu] = useDisclosure();
  const {settings} = services.devState;

  function renderValue(name: DevOptionName, value: string): ReactNode {
    const isSelected = settings[name] === value;
    return (
      <RadioOption key={value} value={{[name]: value}} isSelected={isSelected} onSelect={onChange}>
        <Badge label={formatIdentifier(value)} color={isSelected ? 'accent' : 'text.muted'} />
      </RadioOption>
    );
  }

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint="Opens the developer menu"
        hitSlop={14}
        onPress={openMenu}
        style={{
          position: 'absolute',
          top: Math.max(0, insets.top - 10),
          alignSelf: 'center',
          flexDirection: 'row',
          alignItems: 'center',
          gap: 4,
          paddingHorizontal: 10,
          paddingVertical: 2,
          borderRadius: 14,
          borderWidth: 1,
          borderColor: PALETTE.warning,
          backgroundColor: applyAlpha('background', 0.7),
        }}>
        <CaptionText color="warning" weight="bold" isCompact>
          {settings.scenario === 'liveProviders' ? 'Live data' : 'Sample data'}
        </CaptionText>
        <Icon name="chevron-down" size={12} color="warning" />
      </Pressable>
      {isMenuOpen && (
        <Sheet title="Developer menu" onClose={closeMenu}>
          <RunCheckButton services={services} />
          <ActionButton variant="destructive" label="Reset to a fresh install" onPress={onReset} />
          {(Object.keys(DEV_OPTIONS) as DevOptionName[]).map(name => (
            <Column key={name} role="radiogroup" aria-label={formatIdentifier(name)}>
              <CaptionText weight="bold">{formatIdentifier(name)}</CaptionText>
              <Row wrap style={{columnGap: 6}}>
                {DEV_OPTIONS[name].map(value => renderValue(name, value))}
              </Row>
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
