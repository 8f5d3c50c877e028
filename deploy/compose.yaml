# Untested: no Docker engine has run this file. docs/deploy.md says what was tried instead.
name: car-meet-map

services:
  app:
    build: ..
    env_file: .env
    environment:
      DATA_DIR: /data
      DATABASE_URL: postgres://carmeet:${POSTGRES_PASSWORD:?Set it in deploy/.env}@database/carmeet
      # No port of the app is published, so only these containers can reach it.
      TRUSTED_PROXIES: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
      METRICS_HOST: 0.0.0.0
    volumes: [data:/data]
    depends_on:
      database: { condition: service_healthy }
    stop_grace_period: 30s
    restart: unless-stopped

  database:
    image: postgres:17-bookworm
    environment:
      POSTGRES_USER: carmeet
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username carmeet
      interval: 5s
      start_period: 1m
    restart: unless-stopped

  proxy:
    image: caddy:2
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set it in deploy/.env}
      UPSTREAM: app:8080
    ports: ['80:80', '443:443', '443:443/udp']
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, certificates:/data]
    restart: unless-stopped

volumes:
  data:
  database:
  certificates:
