/** `blocks/{blockerId_blockedId}` */
export interface Block {
  blockerId: string;
  blockedId: string;
  createdAt: number;
}

/** `roles/{userId}` */
export interface Role {
  userId: string;
  role: 'moderator';
  grantedAt: number;
}
