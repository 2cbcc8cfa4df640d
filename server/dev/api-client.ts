interface ApiCall {
  method: string;
  path: string;
  body?: object;
  headers?: Record<string, string>;
}

export class ApiCallError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** A JSON client for the simulator and the benchmark. It throws for any status outside 2xx. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** `Result` is the caller's statement of the response type; dates arrive as strings. */
  async send<Result = unknown>({ method, path, body, headers }: ApiCall): Promise<Result> {
    const isMultipart = body instanceof FormData;
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        ...(!isMultipart && { "Content-Type": "application/json" }),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...headers,
      },
      body: isMultipart ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new ApiCallError(
        response.status,
        `${method} ${path} returned ${response.status}: ${text}`,
      );
    }

    const isJson = response.headers.get("Content-Type")?.includes("json");
    // The caller of a route that sends no JSON states `string` or nothing as `Result`.
    return isJson ? JSON.parse(text) : (text as Result);
  }

  get<Result = unknown>(path: string): Promise<Result> {
    return this.send({ method: "GET", path });
  }

  post<Result = unknown>(path: string, body?: object): Promise<Result> {
    return this.send({ method: "POST", path, body });
  }

  put<Result = unknown>(path: string, body?: object): Promise<Result> {
    return this.send({ method: "PUT", path, body });
  }
}
