"""Synchronous stand-ins for background work, so that a test sees its effects at once."""

from flask import current_app


class ImmediateJobQueue:
    def enqueue_job(self, job):
        with current_app.app_context():
            job()


class RecordingChangePublisher:
    def __init__(self):
        self.changes = []

    def publish_change(self, change):
        self.changes.append(change)
