export const swipeJobs = [];
