import supertest from "supertest";
import { server } from "./test-server";

export function createHttpClient(token?: string, serverUrl = server.url) {
  const agent = supertest(serverUrl);
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  return {
    get: (path: string, query: object = {}) => agent.get(path).set(headers).query(query),
    post: (path: string, body?: object) => agent.post(path).set(headers).send(body),
    put: (path: string, body?: object) => agent.put(path).set(headers).send(body),
    delete: (path: string) => agent.delete(path).set(headers),
  };
}

export const anonymous = createHttpClient();
