import { createAction } from '@reduxjs/toolkit';

/** The signed-in member blocked, reported or unmatched `userId`: every cache must drop them. */
export const memberRemoved = createAction<{ userId: string }>('member/removed');
