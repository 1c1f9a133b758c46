import { countries } from './countries';
import { mail, notices } from './mail';
import { problems } from './problems';
import { refusals } from './refusals';

export const en = { countries, mail, notices, problems, refusals };
