/** The sentences of Substorm Watch's phase card. */
import {composeAdvice} from 'content/advice';
import type {Explanation} from 'content/explanation';
import {formatDuration, type Formatter} from 'content/format';
import {isOvercast} from 'domain/cloud';
import type {Conditions} from 'domain/conditions';
import {areAllSatellitesOnDayside, isKnownSatellite} from 'domain/magnetometer';
import type {SubstormPhase, SubstormState} from 'domain/substorm';
import {isVerdictAtLeast} from 'domain/verdict';
import {MINUTE_MS} from 'utils/duration';

const SUBSTORM_DEFINITION = 'A substorm is a burst of bright, fast aurora.';

export const SUBSTORM_EXPLANATION: Explanation = {
  title: 'Substorms',
  paragraphs: [
    `${SUBSTORM_DEFINITION} While Bz points south, Earth’s magnetic field stretches and stores energy (Growth). Then it snaps back (Onset), the aurora spreads for about half an hour (Expansion) and fades (Recovery).`,
    'Hp is that field, measured by the two GOES weather satellites. A slow fall is the stretch, and a sudden rise on the night side is the snap. Both satellites are over the Americas, so they can miss a substorm elsewhere.',
    'Pressure is how hard the solar wind pushes on the field. A sudden jump can set a substorm off.',
  ],
};

/** For a user who can see aurora now. */
const PHASE_ACTIONS: Partial<Record<SubstormPhase, string>> = {
  Quiet: 'Still worth a look.',
  Growth: 'Get to a dark spot.',
  Onset: 'Go outside now.',
  Expansion: 'Stay outside.',
  Recovery: 'Stay if you can.',
};

interface PhaseDescription {
  headline: string;
  detail: string;
}

function describeQuiet({southwardMinutes, nextNightsideAt}: SubstormState): PhaseDescription {
  const headline = nextNightsideAt === null ? 'No substorm building' : 'No buildup in sight';
  if (!southwardMinutes) {
    return {headline, detail: `${SUBSTORM_DEFINITION} It takes 20 minutes or more of the right solar wind to build.`};
  }
  const duration = formatDuration(southwardMinutes * MINUTE_MS);
  return {
    headline: 'No substorm yet',
    detail: `${SUBSTORM_DEFINITION} The solar wind has been right for ${duration}, so one could start to build.`,
  };
}

function describeGrowth({etaMin, southwardMinutes}: SubstormState): PhaseDescription {
  const duration = formatDuration((southwardMinutes ?? 0) * MINUTE_MS);
  return {
    headline: etaMin ? `Onset in about ${etaMin}\u00a0min` : 'Onset is due',
    detail: `Energy has been building for ${duration}. The timing is a rough guide.`,
  };
}

function describeUnknown({southwardMinutes}: SubstormState): PhaseDescription {
  const missingInput =
    southwardMinutes === null ? 'reading of the solar wind’s magnetic field' : 'reading from the satellites';
  return {headline: 'Can’t tell right now', detail: `There is no current ${missingInput}.`};
}

export function describePhase({substorm, time}: Conditions, {formatTime}: Formatter): PhaseDescription {
  const onsetTime = formatTime(substorm.lastOnsetAt ?? time);
  switch (substorm.phase) {
    case 'Quiet':
      return describeQuiet(substorm);
    case 'Growth':
      return describeGrowth(substorm);
    case 'Onset':
      return {
        headline: 'It has just started',
        detail: `A substorm began at ${onsetTime}. The aurora brightens within minutes.`,
      };
    case 'Expansion':
      return {
        headline: 'Substorm underway',
        detail: `It began at ${onsetTime}. The brightest part lasts about half an hour.`,
      };
    case 'Recovery':
      return {
        headline: 'It is fading',
        detail: `A substorm began at ${onsetTime}. Another often follows two to three hours later.`,
      };
    case 'Unknown':
      return describeUnknown(substorm);
  }
}

/** What to do. It builds on the advice of Now, so that it never sends anyone out into daylight or overcast. */
export function composeSubstormAdvice(conditions: Conditions, timeZone: string, formatter: Formatter): string {
  const {visibility, cloud, substorm} = conditions;
  if (visibility.isDark && visibility.verdict === 'None') {
    return 'No need to go out. The aurora is out of range here.';
  }
  const advice = composeAdvice(conditions, timeZone, formatter);
  const isInView = isVerdictAtLeast(visibility.verdict, 'Visible') && !isOvercast(cloud?.value.cloudTotal ?? null);
  const action = PHASE_ACTIONS[substorm.phase];
  return isInView && action ? `${action} ${advice}` : advice;
}

/** Says why an onset cannot be detected, or returns null when it can. */
export function describeCoverageGap({substorm, time}: Conditions, formatter: Formatter): string | null {
  const {nextNightsideAt, magnetometer} = substorm;
  if (nextNightsideAt !== null) {
    const subject = areAllSatellitesOnDayside(time) ? 'Both satellites are' : 'The only satellite reporting is';
    return `${subject} on the day side of Earth, so an onset cannot be seen until ${formatter.formatTime(nextNightsideAt)}.`;
  }
  if (magnetometer && !isKnownSatellite(magnetometer.satellite)) {
    return `This app does not know where GOES-${magnetometer.satellite} is, so an onset cannot be seen.`;
  }
  return null;
}
