"""Users, e-mail code sign-in, sessions and account deletion."""
