name: workspace-wiki

services:
  wiki:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    init: true
    stop_grace_period: 20s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in deploy/.env}
      DATABASE_URL: postgres://wiki:${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in deploy/.env}@postgres/wiki
      MASTER_KEY: ${MASTER_KEY:?Set MASTER_KEY in deploy/.env}
      # Without a mail server anyone could sign up, and sign-in links would go to the log.
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL in deploy/.env}
      # No port is published, so only Caddy reaches it, from Docker's private network.
      TRUSTED_PROXIES: uniquelocal
    volumes: [backups:/backups]
    depends_on:
      postgres: { condition: service_healthy }
    logging: &logging
      driver: local

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: wiki
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    volumes: [postgres:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username wiki
      interval: 2s
      retries: 30
    logging: *logging

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN}
      UPSTREAM: wiki:4100
    ports: ["80:80", "443:443", "443:443/udp"]
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, caddy:/data]
    logging: *logging

volumes:
  backups:
  postgres:
  caddy:
