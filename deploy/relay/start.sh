#!/bin/sh
# Starts coturn, as root. It does not start if the firewall rule cannot be set.
set -eu
: "${DESK_DOMAIN:?}" "${HOST_IP:?}" "${TURN_SECRET:?}"
user=${RELAY_USER:-nobody}

# Above the ports that Linux hands out by itself, and above WireGuard's and Mosh's.
first_port=61001
last_port=65535

# Two relayed callers reach each other at the host's own address, and coturn can allow
# an address only with all of its ports. So the kernel keeps it to the relay's own.
set_rule() {
  nft -f - <<RULES
table inet video_desk_relay
delete table inet video_desk_relay
table inet video_desk_relay {
  chain output {
    type filter hook output priority raw
    oif lo meta skuid $(id -u "$user") udp sport $first_port-$last_port udp dport != $first_port-$last_port drop
  }
}
RULES
}
set_rule

# Reloading the host's firewall can flush every rule, this one included.
while sleep 1 && kill -0 $$; do
  nft list table inet video_desk_relay || set_rule || kill $$
done > /dev/null 2>&1 &

# Every user of the host can read a command line, and only root this file.
settings=$(mktemp)
cat "$(dirname "$0")/turnserver.conf" - > "$settings" <<SETTINGS
realm=$DESK_DOMAIN
static-auth-secret=$TURN_SECRET
relay-ip=$HOST_IP
external-ip=${PUBLIC_IP:-$HOST_IP}
allowed-peer-ip=$HOST_IP
min-port=$first_port
max-port=$last_port
proc-user=$user
proc-group=$(id -gn "$user")
SETTINGS
unset TURN_SECRET
exec turnserver -c "$settings"
