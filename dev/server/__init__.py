"""The development server: the real application, a seeded database and an SMTP sink."""
