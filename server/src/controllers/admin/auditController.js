import { auditPageSchema } from '@perron/rules/backOffice';
import { listAuditEntries } from '../../services/backOffice/auditLog.js';
import { sendPage } from './pages.js';

export async function showAuditLog(req, res) {
  const { cursor } = auditPageSchema.parse(req.query);
  await sendPage(req, res, 'audit', await listAuditEntries(req.context, cursor));
}
