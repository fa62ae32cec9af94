"""One Flask-Admin view per section of the back office."""
