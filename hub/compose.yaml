name: tuckloft

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

services:
  hub:
    <<: *service
    build:
      context: ..
      dockerfile: hub/Dockerfile
    env_file: .env
    environment:
      DATABASE_URL: postgres://tuckloft:${POSTGRES_PASSWORD:?set it in .env}@postgres/tuckloft
      PUBLIC_URL: https://${DOMAIN:?set it in .env}
      STUN_PORT: 3478
      TRUSTED_PROXY_COUNT: 1
    # HTTP is reachable only through the proxy, which cannot pass STUN.
    ports:
      - 3478:3478/udp
    depends_on:
      postgres:
        condition: service_healthy
    init: true
    read_only: true
    cap_drop: [ALL]
    stop_grace_period: 30s

  proxy:
    <<: *service
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN} --to hub:4000
    ports:
      - 80:80
      - 443:443
    volumes:
      - certificates:/data

  postgres:
    <<: *service
    image: postgres:17
    environment:
      POSTGRES_USER: tuckloft
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    shm_size: 256mb
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, tuckloft]
      interval: 5s
      start_period: 60s

volumes:
  certificates:
  database:
