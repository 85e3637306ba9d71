import type { CleanupStack } from '../../support/cleanup-stack';
import { HUB_ADDRESS, type Internet } from './internet';
import { createNamespace, type NetworkNamespace } from './namespace';

/** A symmetric NAT picks a new port for each destination, which defeats hole punching. */
export type NatKind = 'ordinary' | 'symmetric';
type CounterName = 'to_hub' | 'to_peers' | 'hub_connections';

/** One home: a router with a NAT and a firewall, and a LAN behind it. */
export interface Site {
  addHost(): Promise<NetworkNamespace>;
  /** Drops the forwarded packets that match an nftables expression. */
  blockTraffic(expression: string): Promise<void>;
  unblockTraffic(): Promise<void>;
  /** Counts what has left the site. */
  readCounter(name: CounterName): Promise<{ packets: number; bytes: number }>;
}

/** Without the input rule, a peer's early probe would take the port that the host is about to use. */
function formatRuleset(natKind: NatKind): string {
  return `table ip router {
    counter to_hub {}
    counter to_peers {}
    counter hub_connections {}
    chain blocked {
    }
    chain input {
      type filter hook input priority filter
      iifname wan ct state new drop
    }
    chain forward {
      type filter hook forward priority filter
      jump blocked
      iifname wan ct state new drop
      ip daddr ${HUB_ADDRESS} counter name to_hub
      ip daddr ${HUB_ADDRESS} tcp flags syn counter name hub_connections
      oifname wan ip daddr != ${HUB_ADDRESS} counter name to_peers
    }
    chain postrouting {
      type nat hook postrouting priority srcnat
      oifname wan masquerade ${natKind === 'symmetric' ? 'random' : ''}
    }
  }`;
}

export async function createSite(
  cleanup: CleanupStack,
  internet: Internet,
  natKind: NatKind = 'ordinary',
): Promise<Site> {
  const siteId = internet.allocateSiteId();
  const router = await createNamespace(cleanup);
  let lastHostId = 1;
  await internet.namespace.runScript(`
    ip link add site${siteId} up type veth peer name wan netns ${router.pid}
    ip address add 198.18.${siteId}.1/24 dev site${siteId}`);
  await router.runScript(`
    echo 1 > /proc/sys/net/ipv4/ip_forward
    ip link set wan up
    ip address add 198.18.${siteId}.2/24 dev wan
    ip route add default via 198.18.${siteId}.1
    ip link add lan address 02:00:00:00:00:01 up type bridge mcast_snooping 0
    ip address add 192.168.${siteId}.1/24 dev lan
    echo '${formatRuleset(natKind)}' | nft -f -`);

  return {
    async addHost() {
      const hostId = ++lastHostId;
      const host = await createNamespace(cleanup);
      await router.runScript(
        `ip link add host${hostId} master lan up type veth peer name eth0 netns ${host.pid}`,
      );
      await host.runScript(`
        ip link set eth0 up
        ip address add 192.168.${siteId}.${hostId}/24 dev eth0
        ip address add fd00:${siteId}::${hostId}/64 dev eth0 nodad
        ip route add default via 192.168.${siteId}.1`);
      return host;
    },
    async blockTraffic(expression) {
      await router.runScript(`nft add rule ip router blocked ${expression} drop`);
    },
    async unblockTraffic() {
      await router.runScript('nft flush chain ip router blocked');
    },
    async readCounter(name) {
      const output = await router.runScript(`nft list counter ip router ${name}`);
      const [, packets, bytes] = /packets (\d+) bytes (\d+)/.exec(output) ?? [];
      return { packets: Number(packets), bytes: Number(bytes) };
    },
  };
}
