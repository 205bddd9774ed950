# One Linux host: the server, Caddy for TLS and coturn as the relay. See docs/deploy.md.
name: video-desk

# On the host's network Caddy sees callers' own addresses, and coturn needs no port mapping.
x-service: &service
  network_mode: host
  restart: unless-stopped
  logging:
    driver: local

services:
  server:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    # Loopback only, so that it is reached through Caddy alone.
    command: [video-desk, serve, --host, 127.0.0.1]
    env_file: .env
    environment:
      PUBLIC_URL: https://${DESK_DOMAIN:?Set DESK_DOMAIN in .env}
      TURN_URLS: turn:${DESK_DOMAIN}:3478?transport=udp,turn:${DESK_DOMAIN}:3478?transport=tcp
    volumes:
      - data:/data
    read_only: true
    tmpfs: /tmp
    cap_drop: [ALL]

  caddy:
    <<: *service
    image: caddy:2
    environment:
      DESK_DOMAIN: ${DESK_DOMAIN}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data

  coturn:
    <<: *service
    image: coturn/coturn:4.6
    command:
      - --realm=${DESK_DOMAIN}
      - --static-auth-secret=${TURN_SECRET:?Set TURN_SECRET in .env}
      - --relay-ip=${HOST_IP:?Set HOST_IP in .env}
      - --external-ip=${PUBLIC_IP:-${HOST_IP}}
      # Two agents reach each other through the relay's own address, which may be a private one.
      - --allowed-peer-ip=${HOST_IP}
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro

volumes:
  data:
  caddy:
