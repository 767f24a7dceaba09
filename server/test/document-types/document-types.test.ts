import { CONTRACT_TYPE, createContractType } from "../documents/document-fixture.js";
import { useGateway } from "../support/gateway.js";

const gateway = useGateway();

describe("PUT /integration/document-types", () => {
  it("sends the type to every employee's feed", async () => {
    const user = await gateway.createUser();

    await createContractType(gateway);

    const { id, name, fields } = CONTRACT_TYPE;
    expect((await user.pullAll()).changes.documentTypes).toMatchObject([{ id, name, fields }]);
  });

  it.each([
    ["a record field without a directory", [{ key: "party", label: "Party", kind: "record" }]],
    ["duplicate keys", [CONTRACT_TYPE.fields[0], CONTRACT_TYPE.fields[0]]],
    ["a reserved key", [{ key: "__proto__", label: "Prototype", kind: "text" }]],
  ])("refuses %s", async (_description, fields) => {
    const response = await gateway
      .requestIntegration("put", "/integration/document-types")
      .send({ documentTypes: [{ ...CONTRACT_TYPE, fields }] });

    expect(response.body.code).toBe("invalid_request");
  });
});
