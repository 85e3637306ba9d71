// The phone's entry imports this file first: libraries read these globals while they load.
import 'expo';
import { install } from 'react-native-quick-crypto';
import { addAbortReason } from './abort-reason';

install();
addAbortReason(AbortController.prototype, AbortSignal.prototype);
