interface TestAccount {
  email: string;
  name: string;
  description: string;
}

export const FREE_ACCOUNT: TestAccount = {
  email: 'sam@example.test',
  name: 'Sam',
  description: 'Free member with likes waiting, matches, and photos to extend and recover',
};

export const SUBSCRIBER_ACCOUNT: TestAccount = {
  email: 'maya@example.test',
  name: 'Maya',
  description: 'Daylit Plus subscriber, matched with Sam',
};

export const MODERATOR_ACCOUNT: TestAccount = {
  email: 'moderator@example.test',
  name: 'Moderator',
  description: 'Signs in to the moderators’ console',
};

export const TEST_ACCOUNTS = [FREE_ACCOUNT, SUBSCRIBER_ACCOUNT, MODERATOR_ACCOUNT];
