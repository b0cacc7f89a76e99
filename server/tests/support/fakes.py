from dataclasses import dataclass

from tresswise.mail.mailer import MailDeliveryError


@dataclass
class SentEmail:
    recipient: str
    subject: str
    body: str


class MemoryMailer:
    def __init__(self):
        self.sent_emails = []
        self.is_available = True

    def send_email(self, recipient, subject, body):
        if not self.is_available:
            raise MailDeliveryError("The mail server is unavailable")
        self.sent_emails.append(SentEmail(recipient, subject, body))


class MemoryMediaStore:
    def __init__(self):
        self.files = {}

    def write_file(self, key, content):
        self.files[key] = content

    def read_file(self, key):
        if key not in self.files:
            raise FileNotFoundError(key)
        return self.files[key]

    def delete_file(self, key):
        self.files.pop(key, None)
