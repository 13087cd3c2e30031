"""The `heshu` command."""

import typer

from heshu.cli import accounts, documents, processes, sms

# Typer's own tracebacks can print local variables, which include secrets.
app = typer.Typer(
    help="Run and administer the Heshu server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

app.command("migrate")(processes.apply_migrations)
app.command("serve")(processes.start_web_process)
app.command("worker")(processes.start_worker_process)
app.command("create-admin")(accounts.create_admin)
app.command("issue-code")(accounts.issue_code)
app.command("send-test-sms")(sms.send_test_sms)
app.command("fail-queued-sms")(sms.fail_queued_sms)
app.command("purge-document")(documents.purge_document)
