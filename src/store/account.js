import {createAction} from '@reduxjs/toolkit';

/** Sent on sign-out. A slice that holds anything personal resets on it. */
export const accountForgotten = createAction('account/forgotten');
