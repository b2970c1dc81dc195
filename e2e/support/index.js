export { expect } from '@playwright/test';

export { addMember, createAccount, createAppToken, createUser } from '../../dev/backend/accounts';
export { callApi, uploadFile } from '../../dev/backend/api';
export { pullWorkspace, pushChanges } from '../../dev/backend/changes';
export { getDemoId } from '../../dev/demo/events';
export { capture } from './capture';
export { test } from './fixtures';
export { signIn } from './signIn';
export { swipe } from './swipe';
