import { searchResultSchema } from "../../src/search/search.schemas.js";
import { createContractType, importDocuments } from "../documents/document-fixture.js";
import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";
import searchCases from "./search-cases.json" with { type: "json" };

async function searchDocuments(user: TestUser, query: string) {
  const { body } = await user.request("get", "/search").query({ query }).expect(200);
  const { documents, hasMore } = searchResultSchema.parse(body);
  return { ids: documents.map(({ id }) => id), hasMore };
}

describe("GET /search", () => {
  const gateway = useGateway();
  let reader: TestUser;

  beforeAll(async () => {
    await createContractType(gateway);
    reader = await gateway.createUser({ name: "Ю" });
    for (const { authorName, ...document } of searchCases.documents) {
      const { id: authorId } = await gateway.createEmployee({ name: authorName });
      const createdAt = "2020-01-01T00:00:00Z";
      await importDocuments(gateway, [
        { ...document, authorId, createdAt, isOrganisationWide: true },
      ]);
    }
    // These fill the window of recent documents, so the cases are answered from the index.
    const recentDocuments = Array.from({ length: 5000 }, (_, index) => ({
      id: `recent-${index}`,
      name: "Щит 77",
      authorId: reader.id,
      isOrganisationWide: true,
    }));
    await importDocuments(gateway, recentDocuments);
  });

  it.each(searchCases.cases)("$rule", async ({ query, expectedIds }) => {
    expect((await searchDocuments(reader, query)).ids).toEqual(expectedIds);
  });

  it("returns 50 documents and reports that there are more", async () => {
    const { ids, hasMore } = await searchDocuments(reader, "щит");

    expect({ count: ids.length, hasMore }).toEqual({ count: 50, hasMore: true });
  });

  it("ranks an exact registration number above newer matches", async () => {
    expect((await searchDocuments(reader, "77")).ids[0]).toBe("volume");
  });

  it("finds the reader's own private document", async () => {
    await importDocuments(gateway, [{ id: "private", name: "Черновик", authorId: reader.id }]);

    expect((await searchDocuments(reader, "чернов")).ids).toEqual(["private"]);
  });

  it("finds a document by its author's new name", async () => {
    const { id, login } = await gateway.createEmployee({ name: "Ольга Жукова" });
    await importDocuments(gateway, [{ id: "renamed", authorId: id, isOrganisationWide: true }]);

    await gateway
      .requestIntegration("put", "/integration/employees")
      .send({ employees: [{ id, login, name: "Ольга Цветкова", department: "Legal" }] })
      .expect(200);

    expect((await searchDocuments(reader, "цветкова")).ids).toEqual(["renamed"]);
  });
});
