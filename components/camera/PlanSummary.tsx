import type {ReactNode} from 'react';

import {ExplanationButton} from 'components/content/ExplanationButton';
import {Column} from 'components/core';
import {SecondaryText} from 'components/text';
import {describePlan, explainPlan} from 'content/camera/controls';
import type {CameraCapabilities, CapturePlan} from 'domain/exposure/plan';

/** The button extends this far over the line above it, so both lines are one touch target. */
const TOUCH_OUTSET = 28;

interface PlanSummaryProps {
  plan: CapturePlan;
  capabilities: CameraCapabilities;
}

export function PlanSummary({plan, capabilities}: PlanSummaryProps): ReactNode {
  const {mode, detail} = describePlan(plan);
  return (
    <Column align="center">
      <SecondaryText color="text" weight="bold" isCompact>
        {detail}
      </SecondaryText>
      <ExplanationButton
        explanation={explainPlan(plan, capabilities)}
        caption={mode}
        style={{marginTop: -TOUCH_OUTSET, paddingTop: TOUCH_OUTSET, paddingHorizontal: 12}}
      />
    </Column>
  );
}
