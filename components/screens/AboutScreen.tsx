import type {ReactNode} from 'react';

import {CreditRow} from 'components/about/CreditRow';
import {PrivacyTerms} from 'components/about/PrivacyTerms';
import {LinkRow} from 'components/content/LinkRow';
import {ListSection} from 'components/content/ListSection';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {Column} from 'components/core';
import {Sky} from 'components/sky/Sky';
import {SecondaryText, TitleText} from 'components/text';
import {DATA_CREDITS, DATA_LICENSE} from 'content/about/credits';
import {version} from 'package.json';
import {CARD_RADIUS, SCREEN_MARGIN} from 'theme/layout';

const SKY_HEIGHT = 170;
const TITLE_OVERLAP = 22;

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About">
      <ScrollContent contentContainerStyle={{gap: SCREEN_MARGIN}}>
        <Column>
          <Sky
            height={SKY_HEIGHT}
            verdict="Visible"
            style={{borderRadius: CARD_RADIUS, marginBottom: -TITLE_OVERLAP}}
          />
          <TitleText align="center">Aurora Alert</TitleText>
          <SecondaryText align="center">{`Version ${version}`}</SecondaryText>
        </Column>
        <ListSection title="Privacy">
          <PrivacyTerms />
        </ListSection>
        <ListSection
          title="Data"
          footer="None of these organizations endorses this app. Every forecast is an estimate.">
          {DATA_CREDITS.map(credit => (
            <CreditRow key={credit.name} credit={credit} />
          ))}
        </ListSection>
        <ListSection title="Licenses">
          <CreditRow credit={DATA_LICENSE} />
          <LinkRow screen="licenses" title="Open-source licenses" subtitle="The software this app is built on" />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
