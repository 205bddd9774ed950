FROM coturn/coturn:4.19.2-r0
# Root sets the firewall rule, and coturn then becomes RELAY_USER.
USER root
RUN apt-get update \
  && apt-get install -y --no-install-recommends nftables \
  && rm -rf /var/lib/apt/lists/*
COPY start.sh turnserver.conf /opt/relay/
ENTRYPOINT ["sh", "/opt/relay/start.sh"]
CMD []
