export const family = {
  setup: {
    title: 'Your family',
    message: 'A family shares one private shelf.',
    modeLabel: 'Create or join',
    removed:
      'You are no longer a member of your family. Ask its owner for a new code, or start your own.',
    signedInAs: 'Signed in as {{email}}',
  },
  create: {
    mode: 'Start a family',
    nameLabel: 'Family name',
    namePlaceholder: 'Reed',
    nameHint: 'You will be the owner, with a code to invite the others.',
    nameRequired: 'Enter a name for your family.',
    nameTooLong: 'Use {{max}} characters or fewer.',
    action: 'Create family',
  },
  join: {
    mode: 'I have a code',
    codeLabel: 'Invite code',
    codeHint: 'The owner of your family finds it in Profile.',
    codeIncomplete: 'Enter all 6 characters.',
    action: 'Join family',
  },
  invite: {
    title: 'Invite your family',
    codeLabel: 'Invite code {{code}}',
    copy: 'Copy code',
    copied: 'Invite code copied',
    expires: 'Valid until {{date}}',
    expired: 'This code has expired',
    renew: 'Renew code',
    renewTitle: 'Renew the invite code?',
    renewMessage:
      'The current code stops working, and the new one lasts 14 days. Members are not affected.',
    renewed: 'Invite code renewed',
  },
  members: {
    caption: 'Members',
    owner: 'Owner',
    guardian: 'Guardian',
    child: 'Child',
    self: '{{name}} (you)',
    joined: 'Joined {{date}}',
    noInterests: 'No interests added yet.',
  },
  guardian: {
    appoint: {
      action: 'Make guardian',
      title: 'Make {{name}} a guardian?',
      message:
        'They can add and remove child profiles, switch to them, log reading for them and pair their devices.',
      done: '{{name}} is now a guardian',
    },
    dismiss: {
      action: 'Remove as guardian',
      title: 'Remove {{name}} as a guardian?',
      message: 'They stay in the family, but can no longer manage or act for child profiles.',
      done: '{{name}} is no longer a guardian',
    },
  },
  remove: {
    action: 'Remove from family',
    title: 'Remove {{name}}?',
    message:
      'They lose access to the shelf, and their reading is hidden until they rejoin. Books they added stay. The invite code is renewed.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
  transfer: {
    action: 'Transfer ownership',
    title: 'Make {{name}} the owner?',
    message:
      'They will invite and remove members and manage every book. You stay as a member, and only they can undo this.',
    confirm: 'Make owner',
    done: '{{name}} is now the owner',
  },
  leave: {
    action: 'Leave family',
    title: 'Leave {{family}}?',
    message:
      'You lose access to the shelf, and your reading is hidden until you rejoin with an invite code. Books you added stay.',
    confirm: 'Leave',
    blockedTitle: 'Transfer ownership first',
    blockedMessage: 'A family needs an owner. Choose who takes over, then you can leave.',
    unsyncedWarning_one: '{{count}} change has not been synced and will not reach the family.',
    unsyncedWarning_other: '{{count}} changes have not been synced and will not reach the family.',
  },
  delete: {
    action: 'Delete family',
    title: 'Delete {{family}}?',
    message: 'Every book and reading log is deleted for good. Your account stays.',
    childrenWarning: 'These child profiles are deleted too: {{names}}.',
    confirm: 'Delete for good',
  },
} as const;
