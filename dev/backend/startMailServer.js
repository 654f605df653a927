import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST, PORTS } from '../environment.js';

/** A local SMTP server. Its router lists the received mail, newest first, optionally `?to=` one address. */
export function startMailServer() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text, replyTo, attachments }) => {
        const to = session.envelope.rcptTo.map(recipient => recipient.address);
        const attachmentNames = attachments.map(attachment => attachment.filename);
        mails.unshift({ to, subject, text, replyTo: replyTo?.text, attachmentNames });
        callback();
      }, callback);
    },
  });
  server.on('error', error => console.error(`SMTP server: ${error.message}`));
  server.listen(PORTS.smtp, HOST);

  const router = Router().get('/', (request, response) => {
    response.json(mails.filter(mail => !request.query.to || mail.to.includes(request.query.to)));
  });
  return { router, stop: () => new Promise(resolve => server.close(resolve)) };
}
