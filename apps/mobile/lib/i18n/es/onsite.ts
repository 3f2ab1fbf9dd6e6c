import type { onsite as english } from '../en/onsite';

export const onsite: typeof english = {};
