import { networkInterfaces } from "node:os";

/** Returns this machine's IPv4 address, preferring a home network's to a VPN's or a container's. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === "IPv4" && !entry.internal)
    .map((entry) => entry.address);
  return addresses.find((address) => address.startsWith("192.168.")) ?? addresses[0] ?? "localhost";
}
