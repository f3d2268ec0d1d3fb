export {type BoxProps, Column, Row} from 'components/core/Box';
export {FullScreenModal} from 'components/core/FullScreenModal';
export {Icon, type IconName} from 'components/core/Icon';
export {MeasuredWidth} from 'components/core/MeasuredWidth';
export {Separator} from 'components/core/Separator';
export {createStepActionProps} from 'components/core/stepActions';
export {TouchTarget, type TouchTargetProps} from 'components/core/TouchTarget';
