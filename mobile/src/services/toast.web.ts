export { showInAppToast as showToast } from './in-app-toast';
