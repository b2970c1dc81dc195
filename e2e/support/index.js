export { expect } from '@playwright/test';

export { addMember, createAccount, createAppToken, createUser } from '../../dev/backend/accounts';
export { callApi, uploadFile } from '../../dev/backend/api';
export { pullWorkspace, pushChanges } from '../../dev/backend/changes';
export { getDemoId } from '../../dev/demo/events';
export { capture } from './capture';
export { getDemoFilePath, openCustomer, pickFile, waitForPictures } from './fileSteps';
export { test } from './fixtures';
export { addCustomer, openFromSettings } from './homeSteps';
export { getButton, getField } from './locators';
export { signIn } from './signIn';
export { swipe } from './swipe';
