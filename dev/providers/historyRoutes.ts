import type {Routes} from 'dev/providers/wireFormat';

export const HISTORY_ROUTES: Routes = {};
