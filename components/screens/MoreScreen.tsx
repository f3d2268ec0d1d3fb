import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import {LinkRow} from 'components/content/LinkRow';
import {ListSection} from 'components/content/ListSection';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {useConditions} from 'hooks/useConditions';
import {useIsPro} from 'hooks/useIsPro';

export function MoreScreen(): ReactNode {
  const isPro = useIsPro();
  const {location} = useConditions();
  const lockBadge = isPro ? undefined : <Badge label="Pro" color="pro" />;
  return (
    <Screen title="More" isTab>
      <ScrollContent>
        <ListSection>
          <LinkRow
            screen="settings"
            icon="notifications-outline"
            title="Alerts & Settings"
            subtitle="What wakes you, and when"
          />
          <LinkRow
            screen="nightWatch"
            icon="moon-outline"
            title="Night Watch"
            subtitle="A dim screen that keeps checking"
          />
          <LinkRow
            screen="locations"
            icon="location-outline"
            title="Locations"
            subtitle={`Watching ${location.name}`}
          />
        </ListSection>
        <ListSection>
          <LinkRow
            screen="forecast"
            icon="stats-chart-outline"
            iconColor="text.link"
            title="Forecast"
            subtitle="The next three nights"
          />
          <LinkRow
            screen="planning"
            icon="calendar-outline"
            iconColor="text.link"
            title="Planning"
            subtitle="Any location, any date"
            accessory={lockBadge}
          />
          <LinkRow
            screen="history"
            icon="time-outline"
            iconColor="text.link"
            title="History"
            subtitle="Every day since 1932"
          />
        </ListSection>
        <ListSection>
          <LinkRow screen="shots" icon="images-outline" iconColor="text.muted" title="Shots" />
          <LinkRow screen="widgets" icon="grid-outline" iconColor="text.muted" title="Widgets" accessory={lockBadge} />
          <LinkRow
            screen="paywall"
            icon="sparkles"
            iconColor="pro"
            title="Aurora Alert Pro"
            accessory={isPro ? <Badge label="Active" color="accent" /> : undefined}
          />
          <LinkRow screen="about" icon="information-circle-outline" iconColor="text.muted" title="About" />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
