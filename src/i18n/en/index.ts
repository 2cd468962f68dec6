import { accident } from './accident';
import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { expiries } from './expiries';
import { exportRecords } from './exportRecords';
import { feedback } from './feedback';
import { history } from './history';
import { home } from './home';
import { inspection } from './inspection';
import { notices } from './notices';
import { notifications } from './notifications';
import { passwordReset } from './passwordReset';
import { photos } from './photos';
import { recordCheck } from './recordCheck';
import { recordForm } from './recordForm';
import { records } from './records';
import { reminders } from './reminders';
import { rollCall } from './rollCall';
import { routeTemplates } from './routeTemplates';
import { settings } from './settings';
import { summary } from './summary';
import { syncStatus } from './syncStatus';
import { timer } from './timer';
import { validation } from './validation';
import { vehicles } from './vehicles';
import { workReport } from './workReport';

export const en = {
  accident,
  account,
  auth,
  common,
  errors,
  expiries,
  exportRecords,
  feedback,
  history,
  home,
  inspection,
  notices,
  notifications,
  passwordReset,
  photos,
  recordCheck,
  recordForm,
  records,
  reminders,
  rollCall,
  routeTemplates,
  settings,
  summary,
  syncStatus,
  timer,
  validation,
  vehicles,
  workReport,
};
