// The Billing that the app ships with.
import { nanoid } from '@reduxjs/toolkit';

import { reportPurchase } from '@/services/api/account';

import { createLocalBilling } from './local-billing';

export const billing = createLocalBilling({ report: reportPurchase, newId: nanoid });
