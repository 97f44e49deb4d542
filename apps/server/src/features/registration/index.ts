export { register, settleWaitlist, unregister, withdrawFromAll } from './registration';
