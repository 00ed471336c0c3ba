# Two servers on one PostgreSQL, behind nginx. Settings go in .env; docs/operating.md lists them.
x-server: &server
  build: .
  restart: unless-stopped
  env_file: .env
  environment:
    HOST: 0.0.0.0
    PORT: 8080
    ORGANIZER_KEY: ${ORGANIZER_KEY:?set it in .env}
    PUBLIC_URL: ${PUBLIC_URL:?set it in .env}
    DATABASE_URL: postgres://boxing@postgres/boxing
    PGPASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    # The servers publish no port, so only nginx reaches them, from one of Docker's ranges.
    TRUSTED_PROXIES: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
  ulimits:
    nofile: 65536
  depends_on:
    postgres:
      condition: service_healthy

x-started: &started
  condition: service_healthy
  # nginx looks the servers' addresses up only when it starts.
  restart: true

services:
  nginx:
    image: nginx:stable-alpine
    restart: unless-stopped
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ./nginx/certificates:/etc/nginx/certificates:ro
    ulimits:
      nofile: 65536
    depends_on:
      server-1: *started
      server-2: *started

  server-1: *server
  server-2: *server

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_DB: boxing
      POSTGRES_USER: boxing
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=boxing]
      interval: 5s
      retries: 12

volumes:
  database:
