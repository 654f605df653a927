export const FORMER_MEMBER_NAME = 'Former member';

export const ROLE_LABELS = { member: 'Member', coordinator: 'Coordinator', admin: 'Admin' };

export const SECTION_LABELS = {
  team_log: 'Team Log',
  schedules: 'Schedules',
  work_hours: 'Work Hours',
  data_centre: 'Data Centre',
  post_report: 'Post Report',
};

export const PROJECT_STATUS_LABELS = {
  planning: 'Planning',
  in_post: 'In post',
  delivered: 'Delivered',
  archived: 'Archived',
};

export const DELIVERY_STATUS_LABELS = {
  pending: 'Pending',
  sent: 'Sent',
  accepted: 'Accepted',
  rejected: 'Rejected',
};

export const TASK_STATUS_LABELS = { todo: 'To do', doing: 'Doing', done: 'Done' };

export const DATA_ASSET_STATUS_LABELS = { active: 'Active', archived: 'Archived', lost: 'Lost' };
