import axios, {AxiosError, type AxiosInstance, type AxiosResponse, type InternalAxiosRequestConfig} from 'axios';

export interface StubResponse {
  status: number;
  body: string;
}

/** Returns an axios instance whose requests `getResponse` answers, so that the real client and parsers run. */
export function createHttpStub(getResponse: (url: string) => Promise<StubResponse> | StubResponse): AxiosInstance {
  async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const {status, body} = await getResponse(config.url ?? '');
    const response = {status, statusText: '', data: body, headers: {}, config};
    if (status !== 200) {
      throw new AxiosError(
        `Request failed with status code ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  }
  return axios.create({adapter: handleRequest});
}
