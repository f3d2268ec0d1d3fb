export {type BoxProps, Column, Row} from 'components/core/Box';
export {Icon, type IconName} from 'components/core/Icon';
export {MeasuredWidth} from 'components/core/MeasuredWidth';
export {Separator} from 'components/core/Separator';
export {TouchTarget} from 'components/core/TouchTarget';
